import {Centred} from 'components/Centred';
import {PagedList, type PagedListProps} from 'components/PagedList';
import {ScreenFrame, type FrameProps} from './ScreenFrame';

/** A screen that is one endless list, with its loading, empty, error and offline states. */
export function ListScreen<Item>(props: FrameProps & PagedListProps<Item>) {
  const {list, floating, wide = true} = props;
  return (
    <ScreenFrame {...props} wide={wide} query={list}>
      <Centred grow $width={wide ? 'page' : 'form'}>
        <PagedList {...props} clearance={Boolean(floating)} />
      </Centred>
    </ScreenFrame>
  );
}
