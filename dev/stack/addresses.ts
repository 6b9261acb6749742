/** The `demo-` prefix makes the Firebase CLI and SDKs refuse to reach real services. */
export const PROJECT_ID = 'demo-tonnebook';
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  app: 8081,
  firestore: 8080,
  firestoreWebSocket: 9150,
  auth: 9099,
  functions: 5001,
  eventarc: 9298,
  tasks: 9497,
  hub: 4400,
  logging: 4510,
  smtp: 1025,
  inbox: 1080,
  push: 4020,
};

export type Ports = typeof BASE_PORTS;

/** Stacks with different values of `portOffset` can run side by side. */
export function getPorts(portOffset: number): Ports {
  const entries = Object.entries(BASE_PORTS).map(([service, port]) => [service, port + portOffset]);
  return Object.fromEntries(entries) as Ports;
}
