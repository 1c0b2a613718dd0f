import { computeHash } from '../../functions/src/hash';

/** Parameters of the Park-Miller generator (MINSTD). */
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns the element at `index`, wrapping around the end of `elements`. */
export function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index % elements.length];
  if (element === undefined) throw new RangeError(`No element at index=${index}, length=${elements.length}`);
  return element;
}

/** Returns a pseudo-random generator whose sequence depends only on `seedParts`. */
export function createRandom(...seedParts: (string | number)[]) {
  let state = (Number.parseInt(computeHash(seedParts.join('/')).slice(0, 8), 16) % (MODULUS - 1)) + 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickElement<Element>(elements: readonly Element[]): Element {
    return getCyclicElement(elements, getInteger(0, elements.length - 1));
  }

  function shuffleElements<Element>(elements: readonly Element[]): Element[] {
    return elements
      .map((element) => ({ element, sortKey: getFraction() }))
      .sort((left, right) => left.sortKey - right.sortKey)
      .map(({ element }) => element);
  }

  return { getFraction, getInteger, pickElement, shuffleElements };
}

export type Random = ReturnType<typeof createRandom>;
