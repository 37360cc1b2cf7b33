import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {huddlesOf, wouldOverprint} from '../../../../shared/scene/huddles';
import {GROUP_COUNTS} from '../../../images/symbolName';
import type {CameraRig} from '../../../sharedComponents/ResortMap/cameraRig';
import type {MapPin} from '../../../sharedComponents/ResortMap/types';
import {huddleWords} from '../sheets/HuddleSheet';

const isFriend = ({look}: MapPin): boolean =>
  look === 'friend' || look === 'friend_stale';
const isSos = ({look}: MapPin): boolean => look === 'sos';

/** The same pins, with friends who stand together as one. A call for help is never folded away, or written over. */
export function useHuddledPins(pins: MapPin[], rig: CameraRig): MapPin[] {
  const {formatMessage} = useIntl();
  const canMeet = pins.filter(pin => isFriend(pin) || isSos(pin)).length > 1;
  const zoom = useStore(rig.store, camera =>
    canMeet ? Math.floor(camera.zoom * 2) / 2 : null,
  );

  return useMemo(() => {
    if (zoom === null) return pins;
    const alerts = pins.filter(isSos);
    // A huddle stands where someone was seen lately, if anyone was.
    const friends = ['friend', 'friend_stale'].flatMap(look =>
      pins.filter(pin => pin.look === look),
    );
    const people = huddlesOf(friends, zoom).map((members): MapPin => {
      const [first] = members;
      const count = members.length;
      if (count === 1) return first;
      const memberIds = members.map(({id}) => id);
      const shown = GROUP_COUNTS.find(each => each === count) ?? 'many';
      return {
        id: `friends:${memberIds.join()}`,
        lat: first.lat,
        lng: first.lng,
        look:
          first.look === 'friend'
            ? `friends_${shown}`
            : `friends_stale_${shown}`,
        name: formatMessage(huddleWords.title, {count}),
        label: first.label?.replace(/$/m, ` +${count - 1}`),
        memberIds,
      };
    });
    return [
      ...pins.filter(pin => !isFriend(pin) && !isSos(pin)),
      ...people.map(pin =>
        alerts.some(alert => wouldOverprint(alert, pin, zoom))
          ? {...pin, label: undefined}
          : pin,
      ),
      ...huddlesOf(alerts, zoom).flatMap(([first, ...others]) => [
        ...others.map(pin => ({...pin, label: undefined})),
        {
          ...first,
          label: [first, ...others].map(({label}) => label).join('\n'),
        },
      ]),
    ];
  }, [pins, zoom, formatMessage]);
}
