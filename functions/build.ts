import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';

await bundleFunctions(path.join(import.meta.dirname, 'src/index.ts'), path.join(import.meta.dirname, 'dist'));
