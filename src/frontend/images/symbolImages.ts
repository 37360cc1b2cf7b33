// Written by scripts/drawMapSymbols.ts.
import type {SymbolName} from './symbolName';
import arrow_black from './symbols/arrow_black.png';
import arrow_blue from './symbols/arrow_blue.png';
import arrow_green from './symbols/arrow_green.png';
import arrow_red from './symbols/arrow_red.png';
import arrow_route from './symbols/arrow_route.png';
import cross from './symbols/cross.png';
import grade_black from './symbols/grade_black.png';
import grade_blue from './symbols/grade_blue.png';
import grade_green from './symbols/grade_green.png';
import grade_red from './symbols/grade_red.png';
import heading from './symbols/heading.png';
import lift_cable_closed from './symbols/lift_cable_closed.png';
import lift_cable_open from './symbols/lift_cable_open.png';
import lift_cable_unknown from './symbols/lift_cable_unknown.png';
import lift_carpet_closed from './symbols/lift_carpet_closed.png';
import lift_carpet_open from './symbols/lift_carpet_open.png';
import lift_carpet_unknown from './symbols/lift_carpet_unknown.png';
import lift_chair_closed from './symbols/lift_chair_closed.png';
import lift_chair_open from './symbols/lift_chair_open.png';
import lift_chair_unknown from './symbols/lift_chair_unknown.png';
import lift_drag_closed from './symbols/lift_drag_closed.png';
import lift_drag_open from './symbols/lift_drag_open.png';
import lift_drag_unknown from './symbols/lift_drag_unknown.png';
import lift_funicular_closed from './symbols/lift_funicular_closed.png';
import lift_funicular_open from './symbols/lift_funicular_open.png';
import lift_funicular_unknown from './symbols/lift_funicular_unknown.png';
import lift_gondola_closed from './symbols/lift_gondola_closed.png';
import lift_gondola_open from './symbols/lift_gondola_open.png';
import lift_gondola_unknown from './symbols/lift_gondola_unknown.png';
import pass from './symbols/pass.png';
import peak from './symbols/peak.png';
import pin_destination from './symbols/pin_destination.png';
import pin_friend from './symbols/pin_friend.png';
import pin_friend_stale from './symbols/pin_friend_stale.png';
import pin_friends_2 from './symbols/pin_friends_2.png';
import pin_friends_3 from './symbols/pin_friends_3.png';
import pin_friends_4 from './symbols/pin_friends_4.png';
import pin_friends_5 from './symbols/pin_friends_5.png';
import pin_friends_6 from './symbols/pin_friends_6.png';
import pin_friends_7 from './symbols/pin_friends_7.png';
import pin_friends_8 from './symbols/pin_friends_8.png';
import pin_friends_9 from './symbols/pin_friends_9.png';
import pin_friends_many from './symbols/pin_friends_many.png';
import pin_friends_stale_2 from './symbols/pin_friends_stale_2.png';
import pin_friends_stale_3 from './symbols/pin_friends_stale_3.png';
import pin_friends_stale_4 from './symbols/pin_friends_stale_4.png';
import pin_friends_stale_5 from './symbols/pin_friends_stale_5.png';
import pin_friends_stale_6 from './symbols/pin_friends_stale_6.png';
import pin_friends_stale_7 from './symbols/pin_friends_stale_7.png';
import pin_friends_stale_8 from './symbols/pin_friends_stale_8.png';
import pin_friends_stale_9 from './symbols/pin_friends_stale_9.png';
import pin_friends_stale_many from './symbols/pin_friends_stale_many.png';
import pin_home from './symbols/pin_home.png';
import pin_point from './symbols/pin_point.png';
import pin_report_closed from './symbols/pin_report_closed.png';
import pin_report_crowded from './symbols/pin_report_crowded.png';
import pin_report_groomed from './symbols/pin_report_groomed.png';
import pin_report_icy from './symbols/pin_report_icy.png';
import pin_report_powder from './symbols/pin_report_powder.png';
import pin_report_queue_long from './symbols/pin_report_queue_long.png';
import pin_report_slushy from './symbols/pin_report_slushy.png';
import pin_saved from './symbols/pin_saved.png';
import pin_sos from './symbols/pin_sos.png';
import pin_start from './symbols/pin_start.png';
import pin_turn from './symbols/pin_turn.png';
import poi_first_aid from './symbols/poi_first_aid.png';
import poi_hotel from './symbols/poi_hotel.png';
import poi_lift_pass from './symbols/poi_lift_pass.png';
import poi_parking from './symbols/poi_parking.png';
import poi_restaurant from './symbols/poi_restaurant.png';
import poi_toilet from './symbols/poi_toilet.png';
import poi_viewpoint from './symbols/poi_viewpoint.png';
import route_start from './symbols/route_start.png';
import skier from './symbols/skier.png';
import skier_old from './symbols/skier_old.png';
import station from './symbols/station.png';

export const SYMBOL_IMAGES: Record<SymbolName, number> = {
  arrow_black,
  arrow_blue,
  arrow_green,
  arrow_red,
  arrow_route,
  cross,
  grade_black,
  grade_blue,
  grade_green,
  grade_red,
  heading,
  lift_cable_closed,
  lift_cable_open,
  lift_cable_unknown,
  lift_carpet_closed,
  lift_carpet_open,
  lift_carpet_unknown,
  lift_chair_closed,
  lift_chair_open,
  lift_chair_unknown,
  lift_drag_closed,
  lift_drag_open,
  lift_drag_unknown,
  lift_funicular_closed,
  lift_funicular_open,
  lift_funicular_unknown,
  lift_gondola_closed,
  lift_gondola_open,
  lift_gondola_unknown,
  pass,
  peak,
  pin_destination,
  pin_friend,
  pin_friend_stale,
  pin_friends_2,
  pin_friends_3,
  pin_friends_4,
  pin_friends_5,
  pin_friends_6,
  pin_friends_7,
  pin_friends_8,
  pin_friends_9,
  pin_friends_many,
  pin_friends_stale_2,
  pin_friends_stale_3,
  pin_friends_stale_4,
  pin_friends_stale_5,
  pin_friends_stale_6,
  pin_friends_stale_7,
  pin_friends_stale_8,
  pin_friends_stale_9,
  pin_friends_stale_many,
  pin_home,
  pin_point,
  pin_report_closed,
  pin_report_crowded,
  pin_report_groomed,
  pin_report_icy,
  pin_report_powder,
  pin_report_queue_long,
  pin_report_slushy,
  pin_saved,
  pin_sos,
  pin_start,
  pin_turn,
  poi_first_aid,
  poi_hotel,
  poi_lift_pass,
  poi_parking,
  poi_restaurant,
  poi_toilet,
  poi_viewpoint,
  route_start,
  skier,
  skier_old,
  station,
};
