/** Gradients behind previews, so that transparency shows. */
export const WALLPAPERS = {
  aurora: { colors: ['#2E8B78', '#1F4E60', '#2C2F6E', '#5B3DB0'], angle: 125 },
  sunrise: { colors: ['#FFB68C', '#FDC7B2', '#F590B6'], angle: 60 },
  sea: { colors: ['#74C9D6', '#39719F', '#3563C4'], angle: 50 },
};
