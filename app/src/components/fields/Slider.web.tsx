import {useTheme} from 'styled-components/native';
import type {SliderProps} from './Slider.types';

/** The browser's own slider, which the arrow keys move. */
export function Slider({label, text, onChange, ...range}: SliderProps) {
  const {color, size} = useTheme();
  return (
    <input
      {...range}
      type="range"
      aria-label={label}
      aria-valuetext={text}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{height: size.target, margin: 0, accentColor: color.accent}}
    />
  );
}
