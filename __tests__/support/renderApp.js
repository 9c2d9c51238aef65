// The real screens over the real store. Only the network and the phone are fake.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppState } from 'react-native';
import { startRuntime } from '@store/runtime';
import { App } from '../../App';
import { adapterFor, createFakeLhmt } from './fakeLhmt';
import { createFakePlatform } from './fakePlatform';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
export const id = (testId) => screen.getByTestId(testId);
export const maybe = (testId) => screen.queryByTestId(testId);

export const tap = async (target) => {
  fireEvent.press(typeof target === 'string' ? id(target) : target, {
    nativeEvent: {},
  });
  await pass(SECOND);
  // What the first replies set off, such as the summary.
  await pass();
};

export const type = async (text) => {
  fireEvent.changeText(id('search-input'), text);
  await pass();
};

export const pick = async (text, code) => {
  await type(text);
  await tap(`search-result-${code}`);
};

export const addPlace = async (text, code) => {
  await tap('open-search');
  await pick(text, code);
};

export const pull = async () => {
  act(() => id('home').props.refreshControl.props.onRefresh());
  await pass();
};

export const launch = async ({
  now = '2027-01-07T10:20:00Z',
  lhmt = createFakeLhmt(),
  ...phone
} = {}) => {
  jest.setSystemTime(Date.parse(now));
  const { platform, device } = createFakePlatform(phone);
  axios.defaults.adapter = adapterFor(lhmt, device);
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const tell = (status) =>
    act(async () => listeners.forEach((listener) => listener(status)));
  let runtime;
  const start = async () => {
    runtime = startRuntime(platform);
    render(<App runtime={runtime} />);
    await pass();
    await pass();
  };
  await start();

  return {
    lhmt,
    device,
    platform,
    dispatch: async (action) => {
      await act(async () => runtime.store.dispatch(action));
      await pass();
    },
    restart: async (after = 0) => {
      screen.unmount();
      jest.setSystemTime(Date.now() + after);
      await start();
    },
    resume: async (after = 0) => {
      await tell('background');
      jest.setSystemTime(Date.now() + after);
      await tell('active');
      await pass();
    },
  };
};

export const launchAt = async (code, options) => {
  const app = await launch(options);
  await tap('choose-place');
  await pick(code, code);
  return app;
};
