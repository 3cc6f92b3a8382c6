import type { AppPage } from './appPage';

/** Picks a CSV file of `lines` on the import screen. */
export async function chooseImportFile({ t, page, pressButton }: AppPage, lines: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(t('imports.chooseFile'));
  await (
    await fileChooser
  ).setFiles({ name: 'rajsamand.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
