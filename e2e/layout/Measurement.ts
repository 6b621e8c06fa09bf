/** A border box in points, relative to its parent's. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The frames that the two layout engines give one box. */
export interface Measurement {
  /** The box and the components around it, outermost first: `HeroSide > Touchable > View`. */
  componentPath: string;
  text: string;
  browserFrame: Frame;
  yogaFrame: Frame;
}
