import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {bboxContains} from '../../../../shared/geo/bbox';
import {gpsStateOf} from '../../../runtime/position/gpsState';
import {useRuntime} from '../../../contexts/RuntimeContext';
import {useResort} from '../../../hooks/useResort';
import {featureKind} from '../../../wording/featureWords';
import {formatMetres} from '../../../wording/format';
import {endTitle} from '../../../wording/placeWords';
import {landmarkAt, type RouteEnd} from '../../../lib/routeEnd';
import {FeatureMark} from '../../../sharedComponents/marks/FeatureMark';
import {MapSymbol} from '../../../sharedComponents/marks/MapSymbol';
import {PillButton} from '../../../sharedComponents/PillButton';
import {Remark} from '../../../sharedComponents/Remark';
import {Sheet} from '../../../sharedComponents/Sheet';
import {TripLine} from '../../../sharedComponents/routes/TripLine';
import {mayPretend} from '../../../sharedComponents/gps/GpsAdvice';

const m = defineMessages({
  routeHere: {id: 'spotSheet.routeHere', defaultMessage: 'Route here'},
  save: {id: 'spotSheet.save', defaultMessage: 'Save to ski room'},
  pretend: {id: 'spotSheet.pretend', defaultMessage: 'Pretend I am here'},
});

interface Props {
  spot: RouteEnd;
  onSave: () => void;
  onClose: () => void;
}

/** What a long press opens, and a village, peak or pass. */
export function SpotSheet({spot, onSave, onClose}: Props): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {position, services} = useRuntime();
  const pkg = useResort();
  const {bbox} = pkg.resort;
  const gpsState = useStore(position.store, state =>
    gpsStateOf(state, bbox, Date.now()),
  );
  const isInside = bboxContains(bbox, spot);
  const landmark = landmarkAt(pkg, spot);
  const feature = landmark && ({kind: 'landmark', landmark} as const);
  const {altitudeM} = landmark ?? spot;
  const isHeightKnown = landmark ? !landmark.isHeightEstimated : isInside;
  const facts = [
    feature && featureKind(intl, feature),
    isHeightKnown && altitudeM != null && formatMetres(intl, altitudeM),
  ].filter(Boolean);
  return (
    <Sheet
      title={endTitle(intl, pkg, spot)}
      leading={
        feature ? (
          <FeatureMark feature={feature} />
        ) : (
          <MapSymbol name="pin_point" />
        )
      }
      passThrough
      onClose={onClose}>
      {facts.length > 0 && (
        <Remark tone="muted" icon="image-filter-hdr" text={facts.join(' · ')} />
      )}
      <TripLine to={spot} />
      <PillButton
        icon="directions"
        label={intl.formatMessage(m.routeHere)}
        onPress={() => navigation.navigate('Builder', {to: spot})}
      />
      {isInside && (
        <PillButton
          compact
          variant="outlined"
          icon="home-plus-outline"
          label={intl.formatMessage(m.save)}
          onPress={onSave}
        />
      )}
      {isInside &&
        services.config.allowsPretendPosition &&
        mayPretend(gpsState) && (
          <PillButton
            compact
            variant="outlined"
            icon="drama-masks"
            label={intl.formatMessage(m.pretend)}
            onPress={() => {
              position.pretend(spot);
              onClose();
            }}
          />
        )}
    </Sheet>
  );
}
