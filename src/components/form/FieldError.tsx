import { createContext, use, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import { IconText } from '../ui/IconText';

/** The form's visible errors, of which it scrolls to the first. */
export const ErrorViewsContext = createContext(new Set<View>());

type Props = { message: string | undefined };

export function FieldError({ message }: Props) {
  const { colors } = useTheme();
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    errorViews.add(view);
    return () => void errorViews.delete(view);
  }, [errorViews, message]);

  if (!message) return null;
  return (
    <View ref={viewRef} accessible role='alert' aria-live='polite'>
      <IconText icon='circleAlert' text={message} color={colors.danger} />
    </View>
  );
}
