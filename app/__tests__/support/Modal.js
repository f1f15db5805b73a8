import {useEffect} from 'react';
import {Platform, View} from 'react-native';

/** Unlike the preset's stand-in, it tells a moment later that it has gone, as iOS does. */
export default function Modal({visible = true, onDismiss, children}) {
  useEffect(() => {
    if (visible || Platform.OS !== 'ios') return;
    const timer = setTimeout(() => onDismiss?.());
    return () => clearTimeout(timer);
  }, [visible, onDismiss]);
  return visible && <View>{children}</View>;
}
