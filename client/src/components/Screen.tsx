import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { clearNotice, useNoticeStore } from '../store/noticeStore';
import { BAR_TEXT_SCALE } from '../theme/typography';
import { goBack, goHome } from '../utils/navigation';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** With no title there is no header bar. */
  title?: string;
  subtitle?: string;
  exit?: keyof typeof EXITS;
  actions?: ReactNode;
  /** False when the content scrolls by itself. */
  scrolls?: boolean;
  /** Stays in reach below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const EXITS = {
  back: { label: 'Back', icon: ChevronLeft, onPress: goBack },
  close: { label: 'Close', icon: X, onPress: goBack },
  home: { label: 'Back', icon: ChevronLeft, onPress: goHome },
};
const COLUMN = 'w-full max-w-xl self-center';

/** The frame of every screen: header, the current notice, content clear of the notch and keyboard, and a footer. */
export function Screen({ title, subtitle, exit, actions, scrolls = true, footer, children }: Props) {
  const notice = useNoticeStore((state) => state.notice);
  const focused = useIsFocused();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" className="flex-1 bg-page">
      {title !== undefined && (
        <SafeAreaView edges={['top', 'left', 'right']} className="border-b border-line bg-surface">
          <View className={`min-h-16 flex-row items-center pr-1 ${COLUMN} ${exit ? '' : 'pl-4'}`}>
            {exit && <IconButton {...EXITS[exit]} />}
            <View className="flex-1 py-1">
              <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {title}
              </Text>
              {subtitle && (
                <Text variant="detail" tone="muted" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                  {subtitle}
                </Text>
              )}
            </View>
            {actions}
          </View>
        </SafeAreaView>
      )}
      <SafeAreaView
        edges={title === undefined ? ['top', 'bottom', 'left', 'right'] : ['bottom', 'left', 'right']}
        className="flex-1"
      >
        {notice && focused && (
          <ScrollView className="max-h-[40%] shrink-0 grow-0" contentContainerClassName={`px-4 pb-1 pt-3 ${COLUMN}`}>
            <Banner {...notice} onClose={clearNotice} />
          </ScrollView>
        )}
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="flex-1"
            contentContainerClassName={`grow gap-4 p-4 ${COLUMN}`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={`flex-1 ${COLUMN}`}>{children}</View>
        )}
        {footer && <View className={`gap-2 px-4 pb-3 pt-2 ${COLUMN}`}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
