import {PagedList, type PagedListProps} from 'components/PagedList';
import {Centred, ScreenFrame, type FrameProps} from './ScreenFrame';

/** A screen that is one endless list, with its loading, empty, error and offline states. */
export function ListScreen<Item>(props: FrameProps & PagedListProps<Item>) {
  const {list, floating, wide = true} = props;
  return (
    <ScreenFrame {...props} wide={wide} query={list}>
      <Centred grow $wide={wide}>
        <PagedList {...props} clearance={Boolean(floating)} />
      </Centred>
    </ScreenFrame>
  );
}
