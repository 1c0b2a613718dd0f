import { z } from 'zod';

export const PROJECT_ID = 'demo-saha-bulteni';

const portSchema = z.coerce.number();

/** Where a development entry of the app finds the emulators and the simulated sites. */
export const backendAddressSchema = z.object({
  host: z.string(),
  authPort: portSchema,
  firestorePort: portSchema,
  functionsPort: portSchema,
  sitesPort: portSchema,
});
export type BackendAddress = z.infer<typeof backendAddressSchema>;
