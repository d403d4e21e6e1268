import type {LatLon} from '@hotar/core';

import type {Services} from '@/services';

/** A device with its services, and the user's actions on it. */
export interface ContractDevice {
  services: Services;
  emitFix(position: LatLon): void;
  switchLocationOff(): void;
  /** Resets the permission to unasked, and sets the user's answer. */
  setPermissionAnswer(answer: 'granted' | 'approximate' | 'blocked'): void;
  setHeading(headingDeg: number): void;
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
  setLanguage(languageCode: string): void;
  setPickedFile(name: string, content: Buffer): void;
  cancelNextShare(): void;
  isScreenKeptAwake(): boolean;
}

const POSITION = {lat: 45.7225, lon: 25.6405};
const CSV_FILE = {name: 'Pasune.csv', mimeType: 'text/csv', content: 'ă;ș'};

/** The behaviour that the app relies on, from the fakes and the phone adapters alike. */
export function describeServicesContract(
  name: string,
  createDevice: () => Promise<ContractDevice>,
) {
  describe(`the services contract: ${name}`, () => {
    let device: ContractDevice;
    let services: Services;
    let unsubscribes: (() => void)[];

    beforeEach(async () => {
      jest.useFakeTimers();
      device = await createDevice();
      services = device.services;
      unsubscribes = [];
    });
    afterEach(() => {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      jest.useRealTimers();
    });

    function watchLocation() {
      const listener = {onFix: jest.fn(), onError: jest.fn()};
      const stop = services.location.watch(listener);
      unsubscribes.push(stop);
      return {...listener, stop};
    }

    async function shareCsvFile() {
      const outcome = services.fileSharing.shareFile(CSV_FILE);
      await jest.advanceTimersByTimeAsync(1000);
      return outcome;
    }

    describe.each(['storage', 'encryptedStorage'] as const)('%s', key => {
      it('returns the last value written', () => {
        services[key].set('item', 'first');
        services[key].set('item', 'Țânțăreni');
        expect(services[key].getString('item')).toBe('Țânțăreni');
      });

      it('lists exactly the keys that hold a value', () => {
        services[key].set('kept', '');
        services[key].set('removed', 'x');
        services[key].remove('removed');
        expect(services[key].getAllKeys()).toEqual(['kept']);
      });
    });

    it('keeps encrypted values out of the plain storage', () => {
      services.encryptedStorage.set('outbox', 'x');
      expect(services.storage.getString('outbox')).toBeUndefined();
    });

    it('returns the stored token', async () => {
      await services.tokenStorage.setToken('token');
      expect(await services.tokenStorage.getToken()).toBe('token');
    });

    it('has no token after removal, even a repeated one', async () => {
      await services.tokenStorage.setToken('token');
      await services.tokenStorage.removeToken();
      await services.tokenStorage.removeToken();
      expect(await services.tokenStorage.getToken()).toBeNull();
    });

    it('delivers a fix with its time on the device clock', () => {
      const {onFix} = watchLocation();
      device.emitFix(POSITION);
      expect(onFix).toHaveBeenCalledWith({
        ...POSITION,
        accuracyM: 3,
        timestampMs: Date.now(),
        speedMps: 0,
        courseDeg: null,
      });
    });

    it('keeps one watch running when another stops', () => {
      const [stopped, running] = [watchLocation(), watchLocation()];
      stopped.stop();
      device.emitFix(POSITION);
      expect(stopped.onFix).not.toHaveBeenCalled();
      expect(running.onFix).toHaveBeenCalledTimes(1);
    });

    it('reports that location is switched off', () => {
      const {onError} = watchLocation();
      device.switchLocationOff();
      expect(onError).toHaveBeenCalledWith('location_disabled');
    });

    it('has an undetermined permission before the first request', async () => {
      device.setPermissionAnswer('granted');
      expect(await services.locationPermission.getStatus()).toBe(
        'undetermined',
      );
    });

    it.each(['granted', 'approximate', 'blocked'] as const)(
      'has the permission %s after that answer',
      async answer => {
        device.setPermissionAnswer(answer);
        expect(await services.locationPermission.request()).toBe(answer);
        expect(await services.locationPermission.getStatus()).toBe(answer);
      },
    );

    it('reports the compass heading', async () => {
      const listener = jest.fn();
      unsubscribes.push(services.compass.watchHeading(listener));
      await jest.advanceTimersByTimeAsync(0);
      device.setHeading(90);
      expect(listener).toHaveBeenLastCalledWith(90);
    });

    it('reports each change of connection once', () => {
      const listener = jest.fn();
      services.network.subscribe(listener);
      [true, false, false, true].forEach(device.setOnline);
      expect(listener.mock.calls).toEqual([[false], [true]]);
    });

    it('reports each move to or from the background once', () => {
      const listener = jest.fn();
      services.appState.subscribe(listener);
      [true, false, false, true].forEach(device.setForeground);
      expect(listener.mock.calls).toEqual([[false], [true]]);
    });

    it('reports a change of language', () => {
      const listener = jest.fn();
      services.locale.subscribe(listener);
      device.setLanguage('ro');
      expect(listener.mock.calls).toEqual([['ro']]);
      expect(services.locale.getLanguageCode()).toBe('ro');
    });

    it('keeps the screen awake until the last holder releases it', () => {
      const releaseFirst = services.keepAwake.acquire();
      const releaseSecond = services.keepAwake.acquire();
      releaseFirst();
      releaseFirst();
      expect(device.isScreenKeptAwake()).toBe(true);
      releaseSecond();
      expect(device.isScreenKeptAwake()).toBe(false);
    });

    it('reads back the clipboard', async () => {
      services.clipboard.setText('X 330000');
      expect(await services.clipboard.getText()).toBe('X 330000');
    });

    it('shares a file', async () => {
      expect(await shareCsvFile()).toBe('shared');
    });

    it('resolves when the share sheet is cancelled', async () => {
      device.cancelNextShare();
      expect(await shareCsvFile()).toBe('cancelled');
    });

    it('resolves when the file picker is cancelled', async () => {
      expect(await services.filePicker.pickTextFile({maxBytes: 9})).toEqual({
        status: 'cancelled',
      });
    });

    it('reads a picked file of exactly the size limit', async () => {
      device.setPickedFile('plan.txt', Buffer.from('\uFEFFăș'));
      expect(await services.filePicker.pickTextFile({maxBytes: 7})).toEqual({
        status: 'picked',
        name: 'plan.txt',
        text: '\uFEFFăș',
      });
    });

    it('refuses a picked file by its size in bytes', async () => {
      device.setPickedFile('plan.txt', Buffer.from('ăș'));
      expect(await services.filePicker.pickTextFile({maxBytes: 3})).toEqual({
        status: 'too_large',
      });
    });
  });
}
