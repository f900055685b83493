/** Words of headers and row labels in the app's languages, in lower case and without accents. */

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const MUZZLE_WORDS = createWordSet(`
  v0 vo mv muzzle mundungsgeschwindigkeit anfangsgeschwindigkeit lahtonopeus utgangshastighet
  initial initiale inicial iniziale ustova pocatecni wylotowa poczatkowa`);

export const VELOCITY_WORDS = createWordSet(`
  v v0 vo mv vel velocity velocities speed speeds tempo geschwindigkeit mundungsgeschwindigkeit
  anfangsgeschwindigkeit nopeus lahtonopeus hastighet utgangshastighet vitesse velocidad velocita
  rychlost predkosc snelheid velocidade`);

/** May accompany a velocity or statistic word without changing its meaning. */
export const FILLER_WORDS = createWordSet(`
  in en de of the value values measured reading readings chrono shot shots pellet slug bullet
  projectile stats ext extreme number s`);

export const STATISTIC_WORDS = createWordSet(`
  avg ave average mean median sd std stdev stddev standard dev deviation es spread range total
  totals subtotal sum grand count summary minimum maximum highest lowest mittelwert durchschnitt
  standardabweichung streuung summe gesamt keskiarvo keskihajonta hajonta medel medelvarde
  standardavvikelse spridning moyenne ecart type media promedio desviacion deviazione prumer
  odchylka rozptyl srednia odchylenie rozrzut`);

/** Statistics that are also the names of power settings and notes on single shots. */
export const EXTREME_WORDS = createWordSet('min max low high hi lo');

/** A difference or a factor can have the unit of a velocity without being one. */
export const DERIVED_WORDS = createWordSet(`
  δ ∆ delta diff difference change loss gain error factor kgr wind sound target expected`);

export const OTHER_QUANTITY_WORDS = createWordSet(`
  energy energie energia energi ke j joule joules fpe ftlb ftlbs lb lbs lbf pressure druck bar psi
  weight gewicht gr grain grains temperature temp distance time`);

export const UNIT_WORDS = createWordSet('unit units einheit yksikko enhet unite unidad unita');

export const SHOT_NUMBER_PATTERN =
  /^(?:(?:shot|schuss|laukaus|skott|tir|disparo|colpo|vystrel|strzal) ?)?(?:#|n|no|nr|nro|num|number|id|index)?$/;
export const STRING_NAME_PATTERN = /^(?:shot list|(?:string|series|session) ?(?:id|name|number)?)$/;
export const EXCLUDED_PATTERN = /^(?:is )?(?:excluded?|ignored?)$/;
export const INCLUDED_PATTERN = /^(?:is )?included?$/;

/** What a chronograph, a spreadsheet or a person writes for a shot that was fired but not read. */
export const UNREAD_PATTERN =
  /^(?:nan|null|inf(?:inity)?|n\/?a|#[a-z][a-z/0]*[!?]?|err(?:or)?(?: ?\d)?|miss(?:ed)?|no read(?:ing)?)$/i;

export const TRUE_WORDS = createWordSet(`
  1 x y yes true ja wahr kylla tosi sant oui vrai si verdadero vero ano pravda tak prawda`);
export const FALSE_WORDS = createWordSet(`
  0 n no false nein falsch ei epatosi nej falskt non faux falso ne nepravda nie falsz`);
