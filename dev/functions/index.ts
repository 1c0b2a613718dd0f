import { createFunctions } from '../../functions/src/createFunctions';
import { createDevDependencies } from './devDependencies';

export const backend = createFunctions(createDevDependencies());
