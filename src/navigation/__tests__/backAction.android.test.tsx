import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildConversation } from '../../../dev/testing/builders';
import { startFakeBackend } from '../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../dev/testing/renderApp';

const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

async function openTab(name: string) {
  await renderApp(await startFakeBackend({ conversations: [buildConversation()] }));
  await pressByRole('tab', name);
}

async function openAppointmentForm() {
  await openTab('Agenda');
  await pressByRole('button', 'New appointment');
}

it.each(['Inbox', 'Customers'])('clears the search of the %s tab', async tabName => {
  await openTab(tabName);
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'invoice');

  await pressBack();

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
});

it('closes a sheet and stays on its screen', async () => {
  await openAppointmentForm();
  await pressByRole('button', /^Customer:/);
  await screen.findByText('Add a new customer');

  await pressBack();

  await waitFor(() => expect(screen.queryByText('Add a new customer')).toBeNull());
  expect(screen.getByRole('heading', { name: 'New appointment' })).toBeOnTheScreen();
});

it('asks before leaving a screen with unsaved changes', async () => {
  await openAppointmentForm();
  await fireEvent.changeText(await screen.findByLabelText('Minutes'), '45');

  await pressBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks before closing a sheet with unsaved changes', async () => {
  await openAppointmentForm();
  await pressByRole('button', /^Customer:/);
  await pressByRole('button', /Add a new customer/);
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Greta');

  await pressBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
