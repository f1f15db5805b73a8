import NativeSlider from '@react-native-community/slider';
import {useTheme} from 'styled-components/native';
import type {SliderProps} from './Slider.types';

export function Slider(props: SliderProps) {
  const {color, size} = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={props.label}
      accessibilityValue={{text: props.text}}
      value={props.value}
      minimumValue={props.min}
      maximumValue={props.max}
      step={props.step}
      onValueChange={props.onChange}
      minimumTrackTintColor={color.brand}
      maximumTrackTintColor={color.outline}
      thumbTintColor={color.brand}
      style={{height: size.target}}
    />
  );
}
