import { Tabs } from 'expo-router/js-tabs';
import Settings from 'lucide-react-native/icons/settings';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { FONT_SCALE_LIMIT } from '@/components/ui/FontScaleLimit';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalBackgroundView } from '@/components/ui/Overlay';
import { colors, sizes, spacing, typography } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';

const TAB_BAR_HEIGHT_WITHOUT_LABEL = 48;

function renderTabLabel({ focused, children }: { focused: boolean; children: string }): ReactElement {
  return (
    <AppText
      variant="badge"
      color={focused ? colors.accent : colors.textSecondary}
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
    >
      {children}
    </AppText>
  );
}

export default function TabsLayout(): ReactElement {
  const { t } = useLocalizer();
  const fontScale = Math.min(useWindowDimensions().fontScale, FONT_SCALE_LIMIT);
  const insets = useSafeAreaInsets();
  const height = TAB_BAR_HEIGHT_WITHOUT_LABEL + typography.badge.lineHeight * fontScale + insets.bottom;

  return (
    <ModalBackgroundView style={layoutStyles.fill}>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabel: renderTabLabel,
          tabBarStyle: [styles.tabBar, { height }],
        }}
      >
        <Tabs.Screen
          name="index"
          options={{
            title: t('projects.title'),
            tabBarAccessibilityLabel: t('projects.title'),
            tabBarIcon: ({ color }) => <SolarPanel size={sizes.iconLarge} color={color} />,
          }}
        />
        <Tabs.Screen
          name="settings"
          options={{
            title: t('settings.title'),
            tabBarAccessibilityLabel: t('settings.title'),
            tabBarIcon: ({ color }) => <Settings size={sizes.iconLarge} color={color} />,
          }}
        />
      </Tabs>
    </ModalBackgroundView>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    paddingTop: spacing.tiny,
    borderTopWidth: sizes.rule,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
});
