export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
export const METRO_PORTS = { phone: 8081, browser: 8082 };
/** Serves the control page. The simulated sites take the ports that follow it. */
export const SITES_PORT = 4400;
