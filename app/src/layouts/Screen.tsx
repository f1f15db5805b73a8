import {Column} from 'components/Flex';
import {FormScroll} from 'components/FormScroll';
import {ErrorState, Loading} from 'components/States';
import {usePullToRefresh} from 'components/usePullToRefresh';
import type {ReactNode} from 'react';
import type {Query} from 'store/api/query';
import {Centred, ScreenFrame, type FrameProps} from './ScreenFrame';

interface Props<Data> extends FrameProps {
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
    if (!query?.error || query.fetching) return <Loading />;
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  };
  return (
    <ScreenFrame {...frame} query={query}>
      <FormScroll tabIndex={0} refreshControl={refreshControl}>
        <Centred $wide={frame.wide} gap={4} padding={4}>
          {content()}
          {frame.floating && <Column padding={7} />}
        </Centred>
      </FormScroll>
    </ScreenFrame>
  );
}
