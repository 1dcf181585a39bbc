import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import ActionButton from '../../../../components/atoms/ActionButton';
import BrandMark from '../../../../components/atoms/BrandMark';
import Cluster from '../../../../components/atoms/Cluster';
import Glyph from '../../../../components/atoms/Glyph';
import { palette, radius } from '../../../../core/theme';
import { useCompanyChanges } from '../../../../hooks/setup/useCompanyChanges';
import { useLogoUri } from '../../../../hooks/useLogoUri';
import { layout } from '../../../../styles/layout';

/** The logo is saved as soon as it is chosen. */
export default function LogoPicker() {
  const { t } = useTranslation();
  const uri = useLogoUri();
  const { chooseLogo, removeLogo, saving } = useCompanyChanges();
  return (
    <View style={layout.row}>
      <View style={styles.frame}>
        {uri ? <BrandMark uri={uri} size={76} /> : <Glyph icon={faImage} size={28} color={palette.outline} />}
      </View>
      <Cluster style={layout.fill}>
        <ActionButton
          kind="secondary"
          label={t(uri ? 'setup.company.changeLogo' : 'setup.company.chooseLogo')}
          loading={saving}
          onPress={chooseLogo}
        />
        {uri && (
          <ActionButton kind="plain" label={t('setup.company.removeLogo')} disabled={saving} onPress={removeLogo} />
        )}
      </Cluster>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.card,
  },
});
