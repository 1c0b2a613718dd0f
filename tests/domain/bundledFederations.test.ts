import { expect, test } from 'vitest';
import { DEFAULT_FEDERATION_ICON, getFederationIcon } from '../../constants/federationIcons';
import { BUNDLED_FEDERATIONS } from '../../domain/bundledFederations';

test('lists 65 federations with distinct ids', () => {
  expect(new Set(BUNDLED_FEDERATIONS.map(({ id }) => id)).size).toBe(65);
});

test('every active federation has a site', () => {
  expect(BUNDLED_FEDERATIONS.filter(({ active, sourceUrl }) => active && !sourceUrl)).toEqual([]);
});

test('every federation has its own icon', () => {
  expect(BUNDLED_FEDERATIONS.filter(({ id }) => getFederationIcon(id) === DEFAULT_FEDERATION_ICON)).toEqual(
    [],
  );
});
