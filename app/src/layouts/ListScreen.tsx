import {Centred} from 'components/Centred';
import {PagedList, type PagedListProps} from 'components/PagedList';
import {ScreenFrame, type FrameProps} from './ScreenFrame';

/** A screen that is one endless list, with its loading, empty, error and offline states. */
export function ListScreen<Item>(props: FrameProps & PagedListProps<Item>) {
  const {list, floating} = props;
  return (
    <ScreenFrame {...props} wide query={list}>
      <Centred grow $width="page">
        <PagedList {...props} clearance={Boolean(floating)} />
      </Centred>
    </ScreenFrame>
  );
}
