import {useRef, type ComponentProps, type ComponentRef} from 'react';
import {Platform, ScrollView, TextInput} from 'react-native';
import {useTheme} from 'styled-components/native';

type Props = ComponentProps<typeof ScrollView>;

/** The keyboard makes a scroll view shorter. Only Android then keeps the focused field in view. */
function useFocusedFieldInView() {
  const {space} = useTheme();
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const view = useRef({offset: 0, height: 0, focused: false});

  function reveal() {
    const content = ref.current?.getInnerViewRef();
    if (!content || !view.current.focused) return;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(content, (_x, top, _width, height) => {
      // With room for the error or hint under it.
      const y = Math.min(top, top + height + space(8) - view.current.height);
      if (y > view.current.offset) ref.current?.scrollTo({y});
    });
  }

  const handlers: Props = {
    onFocus(event) {
      // A sheet's events also reach the screen that renders it.
      event.stopPropagation();
      view.current.focused = true;
      reveal();
    },
    onBlur: () => (view.current.focused = false),
    onScroll: ({nativeEvent}) =>
      (view.current.offset = nativeEvent.contentOffset.y),
    onLayout({nativeEvent}) {
      view.current.height = nativeEvent.layout.height;
      reveal();
    },
  };
  return {ref, ...handlers};
}

/** A scroll view for content that may hold fields. */
export function FormScroll(props: Props) {
  const following = useFocusedFieldInView();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && following)}
      {...props}
    />
  );
}
