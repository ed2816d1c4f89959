import { MINUTE_MS } from '@kosmark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/app/screenActions';
import { fillUpdateForm, waitForSubmittedUpdate } from '../../../../dev/testing/app/updateActions';
import { openUpdateForm } from './openUpdateForm';

describe('the location on the update form', () => {
  test('follows the phone while the form is blank', async () => {
    const { device } = await openUpdateForm();
    await screen.findByText('On site · 42 m from the pin');

    device.locationProvider.setPosition({ lat: 17.9192, lng: 73.9481 });

    expect(await screen.findByText('Off-site · 2.0 km from the pin')).toBeVisible();
  });

  test('appears after the permission is granted at the prompt', async () => {
    await openUpdateForm(({ device }) =>
      device.permissions.setStatus('location', 'denied', 'granted'),
    );

    expect(await screen.findByText('On site · 42 m from the pin')).toBeVisible();
  });

  test('appears after the permission is granted in Settings', async () => {
    const app = await openUpdateForm(({ device }) =>
      device.permissions.setStatus('location', 'blocked'),
    );
    await pressButton('Open settings to allow location');

    app.device.permissions.setStatus('location', 'granted');
    app.device.appLifecycle.enterForeground();

    expect(await screen.findByText('On site · 42 m from the pin')).toBeVisible();
  });

  test('asks for precise accuracy under an approximate permission', async () => {
    await openUpdateForm(({ device }) => device.permissions.setStatus('location', 'approximate'));

    expect(await screen.findByText(/Allow precise location in Settings/)).toBeVisible();
  });

  test.each([
    ['a correct clock', null],
    ['the clock in 1970', 0],
  ])('ignores a fix cached at the previous site, with %s', async (_condition, phoneTime) => {
    const { reviewer } = await openUpdateForm(({ device: { clock, locationProvider } }) => {
      const timestamp = clock.getTime() - 40 * MINUTE_MS;
      clock.setTime(phoneTime ?? clock.getTime());
      locationProvider.setPosition(null);
      locationProvider.cachedFix = {
        lat: 17.7,
        lng: 74,
        accuracyM: 5,
        isMockLocation: false,
        timestamp,
      };
    });
    await fillUpdateForm();

    await pressButton('Save update');

    expect(await waitForSubmittedUpdate(reviewer)).toMatchObject({ lat: null, lng: null });
  });

  test('comes from fixes in satellite time when the clock is in 1970', async () => {
    const fix = { lat: 17.9012, lng: 73.9485, accuracyM: 8, isMockLocation: false };
    const watchPosition = jest.fn(() => () => {});
    const app = await openUpdateForm(({ device }) => {
      device.clock.setTime(0);
      device.locationProvider.watchPosition = watchPosition;
    });
    await waitFor(() => expect(watchPosition).toHaveBeenCalled());
    const [deliverFix] = watchPosition.mock.lastCall;

    deliverFix({ ...fix, timestamp: Date.parse('2027-01-08T04:00:00Z') });
    app.device.clock.advanceTime(3_000);
    deliverFix({ ...fix, timestamp: Date.parse('2027-01-08T04:00:03Z') });

    expect(await screen.findByText('On site · 42 m from the pin')).toBeVisible();
  });

  test('is flagged when it comes from a mock provider', async () => {
    const { reviewer } = await openUpdateForm(({ device }) =>
      device.locationProvider.setPosition({ lat: 17.9012, lng: 73.9481, isMockLocation: true }),
    );
    await fillUpdateForm();

    await pressButton('Save update');

    expect((await waitForSubmittedUpdate(reviewer)).evidenceFlags).toEqual(['mock_location']);
  });
});
