import {sortBy} from 'es-toolkit';
import {useLayoutEffect, type ComponentProps, type RefObject} from 'react';
import {View} from 'react-native';

type Props = Omit<ComponentProps<typeof View>, 'ref'> & {
  index: number;
  ref: RefObject<never>;
};

function putInOrder(list: Element) {
  const cells = sortBy(
    [...list.children],
    [(cell) => Number(cell.getAttribute('data-index'))],
  );
  // An element that is moved loses the focus, so the others move around that one.
  const focused = cells.findIndex((cell) => cell.matches(':focus-within'));
  const fixed = focused < 0 ? Math.floor(cells.length / 2) : focused;
  cells.slice(0, fixed + 1).reduceRight((next, cell) => {
    if (next.previousElementSibling !== cell) next.before(cell);
    return cell;
  });
  cells.slice(fixed).reduce((previous, cell) => {
    if (previous.nextElementSibling !== cell) previous.after(cell);
    return cell;
  });
}

/**
 * What holds a row of a `LongList`. FlashList only repositions a cell that it reuses,
 * while Tab and screen readers follow the order of the document.
 */
export function ListCell({index, ...props}: Props) {
  const {ref} = props;
  useLayoutEffect(() => {
    const {parentElement} = ref.current as HTMLElement;
    if (parentElement) putInOrder(parentElement);
  }, [ref, index]);
  return <View {...props} {...{dataSet: {index}}} />;
}
