import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAccount} from 'store/session/hooks';
import styled from 'styled-components/native';
import {color, radius, size, space} from 'theme/tokens';
import {Text} from './Text';

const SHOWN_MS = 5000;

const ShowSnackbar = createContext<(message: string) => void>(() => {});

/** `const tell = useSnackbar(); tell('Saved')`. The message outlives its screen. */
export const useSnackbar = () => useContext(ShowSnackbar);

export function SnackbarProvider({children}: {children: ReactNode}) {
  const {bottom} = useSafeAreaInsets();
  // An object, so that the same words twice start the timer again.
  const [shown, setShown] = useState<{message: string}>();
  const show = useCallback((message: string) => {
    setShown({message});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  // A message does not outlast its person's sign-in (A10).
  const person = useAccount()?.me.id;
  useEffect(() => (person ? () => setShown(undefined) : undefined), [person]);

  return (
    <ShowSnackbar value={show}>
      {children}
      <Dock role="status" $inset={bottom}>
        {shown && (
          <Bar>
            <Text color="onInverse">{shown.message}</Text>
          </Bar>
        )}
      </Dock>
    </ShowSnackbar>
  );
}

// High enough to clear the bottom bar and a pinned or floating button.
const Dock = styled(View)<{$inset: number}>`
  position: absolute;
  right: ${space(4)};
  left: ${space(4)};
  bottom: ${({theme, $inset}) => theme.space(36) + $inset}px;
  align-items: center;
  pointer-events: none;
`;

const Bar = styled(View)`
  max-width: ${size('dialog')};
  padding: ${space(3.5)} ${space(4)};
  border-radius: ${radius('card')};
  background-color: ${color('inverse')};
`;
