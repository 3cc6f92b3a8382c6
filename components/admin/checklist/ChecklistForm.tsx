import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services';
import { saveChecklistSchema } from '@/domain/admin/requests';
import { MAX_SECTION_COUNT, type Checklist } from '@/domain/inspections/checklist';
import { useAdminCall } from '@/lib/admin/useAdminCall';
import { navigateBack } from '@/lib/ui/navigateBack';
import { showToast } from '@/lib/ui/toast';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

import { AdminFormScreen } from '../form/AdminFormScreen';
import { EMPTY_TEXT } from '../form/FormLocalizedField';
import { SectionEditor } from './SectionEditor';

export function ChecklistForm({ version, sections }: Pick<Checklist, 'version' | 'sections'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const callFunction = useAdminCall();
  const form = useValidatedForm(saveChecklistSchema, { baseVersion: version, sections });
  // The default key name, "id", would hide the section's own id.
  const { fields, append, remove, move } = useFieldArray({ control: form.control, name: 'sections', keyName: 'key' });
  const [openSectionId, setOpenSectionId] = useState<string | null>(null);

  function addSection(): void {
    const id = device.createUuid();
    append({ id, title: EMPTY_TEXT, questions: [{ id: device.createUuid(), text: EMPTY_TEXT }] });
    setOpenSectionId(id);
  }

  async function publishChecklist(request: object): Promise<void> {
    await callFunction('saveChecklist', request);
    showToast('success', t('adminChecklist.published'));
    navigateBack();
  }

  return (
    <AdminFormScreen
      title={t('admin.links.checklist')}
      subtitle={version > 0 ? t('adminChecklist.version', { version }) : undefined}
      form={form}
      submitLabel={t('adminChecklist.publish')}
      onSubmit={publishChecklist}
    >
      <Text variant="caption">{t('adminChecklist.explanation')}</Text>
      {fields.map(({ key, id }, index) => (
        <SectionEditor
          key={key}
          control={form.control}
          index={index}
          isOpen={id === openSectionId}
          onToggle={() => setOpenSectionId(id === openSectionId ? null : id)}
          onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_SECTION_COUNT && (
        <Button variant="outlined" icon="plus" label={t('adminChecklist.addSection')} onPress={addSection} />
      )}
    </AdminFormScreen>
  );
}
