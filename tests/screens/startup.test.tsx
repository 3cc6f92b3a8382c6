import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppProviders } from '@/components/navigation/AppProviders';
import { createAreas } from '@/tests/support/areas';
import { sharedContext } from '@/tests/support/context';

import { pressButton } from './support/actions';
import { createCitizenPhone, createEnglishPhone } from './support/testPhone';

jest.mock('@/lib/logError');

it('a screen that always crashes shows the error screen, whose retry returns to the home screen', async () => {
  const phone = await createCitizenPhone(await createAreas(sharedContext));
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.device.camera.Viewfinder = () => {
    throw new Error('render error');
  };
  await phone.launchApp();

  await pressButton('New complaint');
  await screen.findByText('Your unsent work is safe on this phone.');
  await pressButton('Try again');

  expect(await screen.findByText('My complaints')).toBeOnTheScreen();
  errorLog.mockRestore();
});

it('a failed storage read at launch shows the error screen, whose retry starts the app', async () => {
  const phone = await createEnglishPhone();
  await phone.killApp();
  const storageReads = jest.spyOn(phone.device.storage, 'multiGet').mockRejectedValue(new Error('SQLITE_BUSY'));
  render(
    <AppProviders services={phone.getServices()}>
      <Text>First screen</Text>
    </AppProviders>,
  );

  await screen.findByText('Something went wrong');
  storageReads.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('First screen')).toBeOnTheScreen();
});
