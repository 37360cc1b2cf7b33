// The headings and status words of operators' lists, in the app's five languages.
import type {Status} from '../resort/vocabulary';
import {foldText} from '../text/fold';

const words = (text: string): string[] => text.split(', ');

// prettier-ignore
export const HEADINGS = {
  lift: words('lifts, lift name, remontée, remontées, remontée mécanique, remontées mécaniques, installation, appareil, Lifte, Bahn, Bahnen, Anlage, Anlagen, Liftanlage, impianto, impianti, nome impianto, remonte, remontes'),
  slope: words('slope name, piste, pistes, run, Pisten, Abfahrt, pista, pistas'),
  name: words('target, nom, nome, nombre, libellé, Bezeichnung, denominazione'),
  id: words('target id, lift id, slope id'),
  type: words('target type, lift type, kind, Typ, Art, tipo, tipologia'),
  status: words('state, statut, état, Zustand, Betrieb, stato, estado'),
  opensAt: words('opens, open, opening, opening time, from, start, first lift, ouverture, heure d’ouverture, début, de, Öffnung, Öffnungszeit, öffnet, von, Beginn, Betriebsbeginn, erste Bergfahrt, apertura, ora di apertura, orario apertura, dalle, hora de apertura, desde, abre'),
  closesAt: words('closes, close, closing, closing time, to, until, end, last lift, fermeture, heure de fermeture, dernière montée, fin, à, Schließung, Schließzeit, schließt, bis, Ende, Schluss, Betriebsende, Betriebsschluss, letzte Bergfahrt, chiusura, ora di chiusura, orario chiusura, ultima corsa, alle, cierre, hora de cierre, hasta, cierra'),
  hours: words('opening hours, times, horaire, horaires, horaires d’ouverture, heures d’ouverture, Öffnungszeiten, Betriebszeit, Betriebszeiten, Zeiten, orario, orari, orari di apertura, horario, horarios'),
};

// prettier-ignore
const STATUS_WORDS: Record<Status, string[]> = {
  open: words('open, opened, running, operating, ouvert, ouverte, en service, offen, geöffnet, geoeffnet, in Betrieb, aperto, aperta, in funzione, abierto, abierta, en servicio, en marche, en fonction, in servizio, in esercizio, en funcionamiento, obert, oberta'),
  // A lift on hold may start again, but nobody should be sent to it.
  closed: words('closed, hold, on hold, wind hold, stopped, suspended, maintenance, out of service, fermé, fermée, à l’arrêt, arrêt, interrompu, interrompue, hors service, en attente, geschlossen, gesperrt, außer Betrieb, unterbrochen, Revision, chiuso, chiusa, fermo, sospeso, sospesa, fuori servizio, cerrado, cerrada, parado, fuera de servicio, fermé pour la journée, nicht in Betrieb, kein Betrieb, Betrieb eingestellt, eingestellt, Betriebspause, Saisonende, Störung, Wartung, manutenzione, in manutenzione, mantenimiento, tancat, tancada'),
  // One that is expected to open is not open yet, and is not closed for the day.
  unknown: words('unknown, scheduled, expected, planned, delayed, inconnu, prévu, prévue, prévision, prévision d’ouverture, ouverture prévue, unbekannt, geplant, in Vorbereitung, sconosciuto, previsto, prevista, in preparazione, desconocido, en preparación'),
};

/** What a list adds to a lift's name: anything in brackets, or after a dash the direction or who may ride. */
export const REMARK =
  /\s+(\(.*\)|[-–] (retour|aller|vers|montée|descente|piétons?|skieurs?|Bergfahrt|Talfahrt|Fußgänger|salita|discesa|pedoni|subida|bajada|peatones)(\s.*)?)$/i;

const STATUS_BY_WORD = new Map(
  Object.entries(STATUS_WORDS).flatMap(([status, all]) =>
    all.map(word => [foldText(word), status as Status]),
  ),
);

export function statusOfWord(typed: string): Status | undefined {
  return STATUS_BY_WORD.get(foldText(typed));
}
