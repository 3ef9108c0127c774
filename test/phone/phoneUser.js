/** The journeys' user, on a simulated phone. browser/browserUser.js has the same methods. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '../support/eventually.js';
import { geocoderStandIn } from '../support/geocoderStandIn.js';
import { MIN, sample } from '../support/samples.js';
import { bytesIn } from '../support/testDiary.js';
import { discardPhone, endProcess, newPhone, startClock, startProcess, toFix } from './phone.js';

const ROLES = /^(button|checkbox|switch|radio|img|group)$/;

export async function phoneUser(options) {
  const geocoder = await geocoderStandIn();
  const phone = newPhone(options);
  let ui;

  const settle = (ms = 20) =>
    ui.act(async () => {
      await sleep(2);
      await jest.advanceTimersByTimeAsync(ms);
    });
  const until = (check) => eventually(check, settle);
  const controls = (name) => ui.screen.queryAllByRole(ROLES, { name });

  async function launch() {
    const Root = startProcess(phone, 'active');
    // Loading the testing library resets Jest's clock.
    const now = Date.now();
    ui = require('@testing-library/react-native/pure');
    startClock(now);
    ui.render(require('react').createElement(Root));
    await settle();
  }

  async function quit() {
    await settle(1000);
    ui.cleanup();
    await sleep(5);
  }

  const user = {
    phone,
    geocoder,
    until,
    get ui() {
      return ui;
    },
    requests: () => phone.requests,
    dialled: () => phone.opened.filter((url) => url.startsWith('tel:')),
    async tap(name) {
      const control = await until(() => ui.screen.getAllByRole(ROLES, { name, disabled: false })[0]);
      ui.fireEvent.press(control);
      await settle(700);
    },
    async type(label, text) {
      ui.fireEvent.changeText(await until(() => ui.screen.getByLabelText(label)), text);
    },
    valueOf: async (label) => (await until(() => ui.screen.getByLabelText(label))).props.value,
    see: (text) => until(() => ui.screen.getAllByText(text)),
    count: (name, count = 1) =>
      until(() =>
        assert.equal(
          controls(name).length,
          count,
          `${count} × ${name} in ${controls()
            .map(({ props }) => props.accessibilityLabel)
            .join(' | ')}`,
        ),
      ),
    async pick(name, day, time = '00:00') {
      phone.picker = null;
      await user.tap(name);
      const date = new Date(`${day}T${time}Z`);
      // Android asks for the date and then the time. iOS shows one picker with an OK button.
      let isInline = false;
      while (phone.picker && !isInline) {
        const { onValueChange, display, timeZoneName } = phone.picker;
        assert.equal(timeZoneName, 'UTC');
        [phone.picker, isInline] = [null, display === 'inline'];
        ui.act(() => onValueChange({}, date));
      }
      await (isInline ? user.tap('OK') : settle());
    },
    /** A minute passes, and the phone reports this position. */
    async moveTo(point, minutes = 1) {
      user.passTime(minutes);
      const fix = toFix(sample(point, Date.now()));
      await ui.act(async () => {
        if (phone.updates)
          await phone.tasks.get(phone.updates.task)({ data: { locations: [fix] }, error: null });
        for (const watcher of phone.watchers) await watcher(fix);
      });
    },
    /** Time passes, and the app's timers run. */
    wait: (minutes) => settle(minutes * MIN),
    /** Time passes while the app sleeps. */
    passTime: (minutes) => jest.setSystemTime(Date.now() + minutes * MIN),
    /** This phone reports only when told to. */
    loseSignal() {},
    storedBytes: () => bytesIn(phone.folder),
    async setAppState(appState) {
      phone.appState = appState;
      await ui.act(async () => [...phone.appListeners].forEach((listener) => listener(appState)));
      await settle();
    },
    async setOnline(isOnline) {
      phone.isOnline = isOnline;
      const state = { type: isOnline ? 'wifi' : 'none', isConnected: isOnline, details: {} };
      ui.act(() => require('react-native').DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state));
    },
    async restart({ now, ...state } = {}, meanwhile) {
      await quit();
      endProcess(phone);
      meanwhile?.();
      if (now) jest.setSystemTime(now);
      Object.assign(phone, state);
      await launch();
    },
    async exportCsv() {
      await user.tap('Export CSV');
      return until(() => readFileSync(phone.shared.at(-1).replace('file://', ''), 'utf8'));
    },
    async close() {
      await quit();
      discardPhone(phone);
      geocoder.close();
      assert.deepEqual(phone.crashes, []);
    },
  };
  await launch();
  return user;
}

/** A test whose user is always cleaned up, and in which the app logs no error. */
export const phoneTest = (title, options, journey) =>
  test(title, async () => {
    const logged = jest
      .spyOn(console, 'error')
      .mockImplementation(() => {})
      .mockClear();
    const user = await phoneUser(options);
    try {
      await journey(user);
    } finally {
      await user.close();
    }
    expect(logged.mock.calls.filter(([text]) => !String(text).includes('not wrapped in act'))).toEqual([]);
  });
