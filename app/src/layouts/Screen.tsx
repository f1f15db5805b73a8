import type {ReactNode} from 'react';
import {Centred} from 'components/Centred';
import {FormScroll} from 'components/FormScroll';
import {Awaiting} from 'components/States';
import {usePullToRefresh} from 'components/usePullToRefresh';
import type {Query} from 'store/api/query';
import {ScreenFrame, type FrameProps} from './ScreenFrame';

interface Props<Data> extends Omit<FrameProps, 'floating'> {
  /** Gives the screen its loading, error and offline states, and pull to refresh. */
  query?: Query<Data>;
  /** A function is called with the query's data, once there is some. */
  children: ReactNode | ((data: Data) => ReactNode);
}

/** A scrolling screen of cards and sections. */
export function Screen<Data>({query, children, ...frame}: Props<Data>) {
  const refreshControl = usePullToRefresh(query?.refetch);
  const content = () => {
    if (typeof children !== 'function') return children;
    if (query?.data !== undefined) return children(query.data);
    return <Awaiting query={query} />;
  };
  return (
    <ScreenFrame {...frame} query={query}>
      <FormScroll tabIndex={0} refreshControl={refreshControl}>
        <Centred $width={frame.wide ? 'page' : 'form'} gap={4} padding={4}>
          {content()}
        </Centred>
      </FormScroll>
    </ScreenFrame>
  );
}
