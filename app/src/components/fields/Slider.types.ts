export interface SliderProps {
  label: string;
  /** The value in words, for screen readers. */
  text: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}
