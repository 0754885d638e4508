import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Header } from '@/components/ui/Header';
import { spacing } from '@/constants/theme';
import { buildLogoSvg } from '@/graphics/buildLogoSvg';

export function BrandHeader(): ReactElement {
  const logo = (
    <View style={styles.logo}>
      <SvgXml xml={buildLogoSvg()} width={34} height={34} />
    </View>
  );
  return <Header title="Noria" leading={logo} />;
}

const styles = StyleSheet.create({
  logo: { paddingLeft: spacing.gap, paddingRight: spacing.tiny },
});
