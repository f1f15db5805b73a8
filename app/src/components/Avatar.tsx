import {View} from 'react-native';
import styled from 'styled-components/native';
import type {Tone} from 'theme/theme';
import {radius, space} from 'theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

const tones: Tone[] = ['accent', 'info', 'success', 'special', 'warning'];

function initialsOf(name: string) {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, ...others.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** The same name always gets the same colour. */
function toneOf(name: string) {
  const sum = Array.from(name).reduce((n, char) => n + char.charCodeAt(0), 0);
  return tones[sum % tones.length] ?? 'accent';
}

export function Avatar({name, large}: {name: string; large?: boolean}) {
  const tone = toneOf(name);
  return (
    <Disc aria-hidden $tone={tone} $large={large}>
      <Text
        bold
        tone={tone}
        variant={large ? 'title' : 'body'}
        allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Disc>
  );
}

interface IconAvatarProps {
  icon: string;
  tone?: Tone;
  large?: boolean;
}

/** An icon on a tinted disc, for rows and states that are not about a person. */
export function IconAvatar({icon, tone = 'accent', large}: IconAvatarProps) {
  return (
    <Disc $tone={tone} $large={large}>
      <Icon path={icon} tone={tone} size={large ? 'large' : 'small'} />
    </Disc>
  );
}

const Disc = styled(View)<{$tone: Tone; $large?: boolean}>`
  width: ${({$large}) => space($large ? 16 : 10)};
  height: ${({$large}) => space($large ? 16 : 10)};
  align-items: center;
  justify-content: center;
  border-radius: ${radius('round')};
  background-color: ${({theme, $tone}) => theme.tone[$tone].fill};
`;
