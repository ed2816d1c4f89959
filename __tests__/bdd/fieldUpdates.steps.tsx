import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import type { FakeDevice } from '../../dev/adapters/FakeDevice';
import { createTestDevice } from '../../dev/testing/app/createTestDevice';
import { renderApp } from '../../dev/testing/app/renderApp';
import { openProject, pressButton, pressTab } from '../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../dev/testing/app/startAppDivision';
import {
  addPhoto,
  fillUpdateForm,
  waitForSubmittedUpdate,
} from '../../dev/testing/app/updateActions';

defineFeature(loadFeature('__tests__/bdd/fieldUpdates.feature'), test => {
  let division: AppDivision;
  let device: FakeDevice;

  beforeEach(async () => {
    division = await startAppDivision('postgres');
    device = createTestDevice();
  });

  async function openProjectAsOfficer() {
    await renderApp(division.server, { user: division.officer, device });
    await openProject(division.project.code);
  }

  async function addUpdate(photoCount: number) {
    await pressButton('Add update');
    await fillUpdateForm();
    for (let count = 1; count < photoCount; count += 1) {
      await addPhoto();
    }
    await pressButton('Save update');
    await pressButton('Back');
  }

  test('5. Offline update queues', ({ given, when, then }) => {
    let reconnectionTime: number;

    given('a field officer is offline', async () => {
      await openProjectAsOfficer();
      device.connectivity.setOnline(false);
    });

    when('they add an update with 40% and 2 photos', () => addUpdate(2));

    then('it shows as queued in the Outbox', async () => {
      await pressTab('Outbox, 1 waiting');
      expect(await screen.findByText('40% · 2 files')).toBeVisible();
      expect(screen.getByText('Queued')).toBeVisible();
    });

    when('the phone reconnects', () => {
      reconnectionTime = Date.now();
      device.connectivity.setOnline(true);
    });

    then('the update becomes submitted within 1 minute', async () => {
      const update = await waitForSubmittedUpdate(division.reviewer);
      expect(update).toMatchObject({
        state: 'submitted',
        physicalPct: 40,
        attachments: [{ kind: 'photo' }, { kind: 'photo' }],
      });
      expect(Date.parse(update.receivedAt) - reconnectionTime).toBeLessThan(60_000);
      expect(await screen.findByText('Your Outbox is empty')).toBeVisible();
    });
  });

  test('10. Location denied', ({ given, when, then, and }) => {
    given('a field officer has denied the location permission', async () => {
      device.permissions.setStatus('location', 'denied');
      await openProjectAsOfficer();
    });

    when('they add an update', () => addUpdate(1));

    then('it is saved with location unavailable', async () => {
      expect(await waitForSubmittedUpdate(division.reviewer)).toMatchObject({
        lat: null,
        lng: null,
        accuracyM: null,
        distanceM: null,
        evidenceFlags: ['location_unavailable'],
      });
    });

    and('the Map hides "Near me"', async () => {
      await pressTab('Map');
      expect(await screen.findByRole('button', { name: /settings/i })).toBeVisible();
      expect(screen.queryByRole('button', { name: 'Near me' })).toBeNull();
    });
  });
});
