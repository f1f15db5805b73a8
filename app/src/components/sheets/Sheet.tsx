import {mdiClose} from '@mdi/js';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useShieldOnOpenAndClose} from 'lib/lastTap';
import {useKeyboardOpen} from 'lib/useKeyboardOpen';
import {color, radius, size, space} from 'theme/tokens';
import {useWidth} from 'theme/useWidth';
import {Column, Row} from '../Flex';
import {FormScroll} from '../FormScroll';
import {IconButton, IconButtonColor} from '../IconButton';
import {TapShield} from '../TapShield';
import {Text} from '../Text';

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  /** Takes the full height, for content that scrolls by itself. */
  tall?: boolean;
  /** On iOS only: takes the sheet off the screen, and is called once it is gone. */
  leaveFor?: () => void;
}

/** How a sheet tells the one that it is rendered in that it lies on top. */
const CoverSheetBelow = createContext<(covered: boolean) => void>(() => {});

/** Rises from the bottom of a phone, and is a centred dialog at desk width. Render it only while it is open. */
export function Sheet(props: Props) {
  const [covered, setCovered] = useState(false);
  const coverBelow = useContext(CoverSheetBelow);
  useLayoutEffect(() => {
    coverBelow(true);
    return () => coverBelow(false);
  }, [coverBelow]);
  const [shown, setShown] = useState(false);
  // While a sheet fades out, iOS neither opens another nor closes the one under it.
  const fades = !(shown && Platform.OS === 'ios');
  useShieldOnOpenAndClose();
  useLayoutEffect(() => {
    // A sheet makes room only for a keyboard that opens after it.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  return (
    <Modal
      visible={!props.leaveFor}
      onDismiss={props.leaveFor}
      onShow={() => setShown(true)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={fades ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.title}
      // A phone's screen reader stays in the top sheet by itself.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={props.onClose}>
      <SafeAreaProvider>
        <IconButtonColor value="muted">
          <TapShield>
            <CoverSheetBelow value={setCovered}>
              <SheetPanel {...props} />
            </CoverSheetBelow>
          </TapShield>
        </IconButtonColor>
      </SafeAreaProvider>
    </Modal>
  );
}

function SheetPanel({title, onClose, children, footer, flush, tall}: Props) {
  const {t} = useTranslation();
  const {desk} = useWidth();
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  return (
    <Scrim behavior="padding">
      <Stage $desk={desk} $top={insets.top}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Panel
          $desk={desk}
          $tall={tall}
          $bottom={desk || keyboardOpen ? 0 : insets.bottom}>
          <Head gap={2}>
            <Column grow paddingY={2}>
              <Text variant="heading" level={2}>
                {title}
              </Text>
            </Column>
            <IconButton
              icon={mdiClose}
              label={t('common.close')}
              onPress={onClose}
            />
          </Head>
          {tall ? (
            <Column grow>{children}</Column>
          ) : (
            <FormScroll tabIndex={0}>
              <Column gap={flush ? 0 : 4} paddingX={flush ? 0 : 4} paddingY={2}>
                {children}
              </Column>
            </FormScroll>
          )}
          <Column gap={2} paddingX={4} paddingY={footer ? 4 : 1}>
            {footer}
          </Column>
        </Panel>
      </Stage>
    </Scrim>
  );
}

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${color('scrim')};
`;

const Stage = styled(View)<{$desk: boolean; $top: number}>`
  flex: 1;
  align-items: center;
  justify-content: ${({$desk}) => ($desk ? 'center' : 'flex-end')};
  padding-top: ${({theme, $top}) => $top + theme.space(8)}px;
  padding-bottom: ${({$desk}) => space($desk ? 8 : 0)};
`;

const Panel = styled(View)<{$desk: boolean; $tall?: boolean; $bottom: number}>`
  width: 100%;
  max-width: ${({$desk}) => size($desk ? 'dialog' : 'page')};
  flex-shrink: 1;
  flex-grow: ${({$tall}) => ($tall ? 1 : 0)};
  overflow: hidden;
  padding-bottom: ${({$bottom}) => $bottom}px;
  border-top-left-radius: ${radius('chip')};
  border-top-right-radius: ${radius('chip')};
  border-bottom-left-radius: ${({$desk}) => ($desk ? radius('chip') : 0)};
  border-bottom-right-radius: ${({$desk}) => ($desk ? radius('chip') : 0)};
  background-color: ${color('surface')};
`;

const Head = styled(Row)`
  margin: ${space(2)} ${space(1)} 0 ${space(4)};
`;
