import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/tokens';
import { ErrorViewsContext } from '../form/FieldError';
import { ScreenFooter, screenStyles } from './Screen';

// Keeps the label and the input above an error in view.
const ERROR_SCROLL_MARGIN = 120;

type Props<T extends FieldValues> = PropsWithChildren<{
  form: UseFormReturn<T>;
  footer?: ReactNode;
}>;

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_, top) => resolve(top)));
}

/** Keeps the focused input and `footer` above the keyboard, and scrolls to the first error. */
export function FormLayout<T extends FieldValues>({ form, footer, children }: Props<T>) {
  const insets = useSafeAreaInsets();
  const footerSize = useLayoutSize();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());
  const { submitCount } = form.formState;

  useEffect(() => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_SCROLL_MARGIN) })
    );
  }, [submitCount, errorViews]);

  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerSize.height + spacing.xl}
        keyboardShouldPersistTaps='handled'
      >
        <View ref={contentRef} collapsable={false} style={screenStyles.content}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={footerSize.handleLayout}>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </FormProvider>
  );
}
