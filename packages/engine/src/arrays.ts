export function createArray<Element>(length: number, createElement: (index: number) => Element): Element[] {
  return Array.from({ length }, (_, index) => createElement(index));
}

export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index must be from 0 to ${elements.length - 1}, received ${index}`);
  }
  return element;
}

export function getLastElement<Element>(elements: readonly Element[]): Element {
  return getElement(elements, elements.length - 1);
}
