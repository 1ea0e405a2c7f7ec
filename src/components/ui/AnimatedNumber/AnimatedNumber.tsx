import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import { formatNumber } from '../../../format';
import { useAppTheme } from '../../../theme';
import { AppText, type AppTextProps } from '../AppText/AppText';

interface AnimatedNumberProps extends Omit<AppTextProps, 'children'> {
  value: number;
}

const applyEasing = Easing.out(Easing.cubic);

/** Counts from the previous `value` to the new one. Screen readers get the new one at once. */
export function AnimatedNumber({ value, style, ...textProps }: AnimatedNumberProps): ReactElement {
  const durationMs = useAppTheme().durationsMs.slow;
  const isMotionReduced = useReducedMotion();
  const [frameValue, setFrameValue] = useState(value);
  const frameValueRef = useRef(value);

  useEffect(() => {
    const startValue = frameValueRef.current;
    if (isMotionReduced || startValue === value) return undefined;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function renderFrame(): void {
      const progress = Math.min((performance.now() - startTime) / durationMs, 1);
      frameValueRef.current = Math.round(startValue + (value - startValue) * applyEasing(progress));
      setFrameValue(frameValueRef.current);
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [durationMs, isMotionReduced, value]);

  return (
    <AppText
      aria-label={formatNumber(value)}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
      {...textProps}
    >
      {formatNumber(isMotionReduced ? value : frameValue)}
    </AppText>
  );
}
