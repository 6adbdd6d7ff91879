import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '../../components/BottomBar';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { colors } from '../../components/theme';
import { NoticeToast } from './NoticeToast';
import { useAppNavigation } from './routes';
import { StorageBanners } from './StorageBanners';

interface Props {
  title: string;
  actions?: ReactNode;
  /** The content of the dark bar at the bottom. */
  footer?: ReactNode;
  /** The footer holds the result of what is being typed, so it rides on the keyboard. */
  footerAboveKeyboard?: boolean;
  children: ReactNode;
}

/** Screens under the top one stay mounted, and must not each announce the same message. */
function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}

/** The frame of every screen: safe areas, header, storage warnings, toast and bottom bar. */
export function Screen({
  title,
  actions,
  footer,
  footerAboveKeyboard = false,
  children,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const inTabs = tabBarHeight !== undefined;
  const belowFooter = tabBarHeight ?? bottom;
  const bar = footer ? <BottomBar>{footer}</BottomBar> : null;

  return (
    <View style={[layout.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Header
        title={title}
        actions={actions}
        onBack={!inTabs && navigation.canGoBack() ? navigation.goBack : undefined}
      />
      <WhileFocused>
        <StorageBanners />
      </WhileFocused>
      <View style={layout.fill}>{children}</View>
      <WhileFocused>
        <NoticeToast heightBelow={belowFooter + footerHeight} />
      </WhileFocused>
      {footerAboveKeyboard ? (
        <KeyboardStickyView offset={{ opened: belowFooter }}>{bar}</KeyboardStickyView>
      ) : (
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{bar}</View>
      )}
      {!inTabs && (
        <View style={{ height: bottom, backgroundColor: footer ? colors.bar : colors.page }} />
      )}
    </View>
  );
}
