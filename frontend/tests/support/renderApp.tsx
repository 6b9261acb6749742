import path from 'node:path';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ServicesContext } from '../../contexts/ServicesContext';
import { storeProfile } from '../../services/session/storedProfile';
import { hideToast } from '../../services/toast';
import { buildMember, buildTenant } from './builders';
import { createFakeServices } from './fakeServices';

export const APP_DIRECTORY = path.join(__dirname, '../../app');

interface RenderOptions {
  /** Overrides of the signed-in member, who is an Admin by default; `null` is signed out. */
  member?: object | null;
  tenant?: object;
  /** The stored records, by collection. */
  records?: Record<string, object[]>;
  /** The server's answers, by command name. */
  commands?: Record<string, (input, options) => unknown>;
  isConnected?: boolean;
  /** Adjusts the services before the first render. */
  prepareServices?(services): unknown;
}

/** Lets pending promises and the timers within `durationMs` run. `renderRouter` installs fake timers. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await advanceTime();
}

/** Renders the real routes at `initialUrl` with fake services, and returns those services. */
export async function renderApp(initialUrl: string, options: RenderOptions = {}) {
  const services = createFakeServices(options.commands ?? {}, options.isConnected ?? true);
  if (options.member !== null) {
    const profile = { member: buildMember(options.member), tenant: buildTenant(options.tenant) };
    services.database.putRecord('members', profile.member);
    services.database.putRecord('tenants', profile.tenant);
    await storeProfile(services.storage, profile);
  }
  for (const [collection, records] of Object.entries(options.records ?? {})) {
    records.forEach((record) => services.database.putRecord(collection, record));
  }
  await options.prepareServices?.(services);
  hideToast();

  renderRouter(APP_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // The theme, the session and the first snapshots load in consecutive renders.
  for (let renderIndex = 0; renderIndex < 4; renderIndex++) await advanceTime();
  return services;
}
