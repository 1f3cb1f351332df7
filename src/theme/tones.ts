export interface ToneColors {
  /** For dots, icons and chart marks. */
  accent: string;
  /** The tinted background of a tile, pill or notice. */
  fill: string;
  /** For text on `fill` or on a card. */
  text: string;
}

export const lightTones = {
  primary: { accent: '#0E5F72', fill: '#DFECEE', text: '#0E5F72' },
  neutral: { accent: '#6B6570', fill: '#F1EDE7', text: '#5C5661' },
  success: { accent: '#2B8A57', fill: '#E3F1E9', text: '#1F6E43' },
  warning: { accent: '#A64C20', fill: '#FBF0E1', text: '#A64C20' },
  error: { accent: '#C42525', fill: '#FBE9E9', text: '#C42525' },
  paid: { accent: '#835B25', fill: '#F8F1E2', text: '#835B25' },
  visit: { accent: '#2F6FD0', fill: '#E4ECF9', text: '#255DB3' },
  ovulation: { accent: '#2B8A57', fill: '#E3F1E9', text: '#1F6E43' },
  retrieval: { accent: '#D26A12', fill: '#FAECE0', text: '#9E4C07' },
  transfer: { accent: '#8650C7', fill: '#EFE8F8', text: '#7440B3' },
  period: { accent: '#D92D4B', fill: '#FBE5E9', text: '#B81E39' },
  medication: { accent: '#7D7883', fill: '#EEEDEF', text: '#5C5661' },
} satisfies Record<string, ToneColors>;

export type Tone = keyof typeof lightTones;

export const darkTones: Record<Tone, ToneColors> = {
  primary: { accent: '#89C6CD', fill: '#1F3035', text: '#89C6CD' },
  neutral: { accent: '#8D9299', fill: '#24272B', text: '#A8ADB3' },
  success: { accent: '#63C592', fill: '#21302C', text: '#63C592' },
  warning: { accent: '#E8A23D', fill: '#332A18', text: '#E8A23D' },
  error: { accent: '#E57373', fill: '#3A2222', text: '#E57373' },
  paid: { accent: '#D9B25C', fill: '#332A18', text: '#D9B25C' },
  visit: { accent: '#7FAEF2', fill: '#252D39', text: '#7FAEF2' },
  ovulation: { accent: '#63C592', fill: '#21302C', text: '#63C592' },
  retrieval: { accent: '#F0A35E', fill: '#342C25', text: '#F0A35E' },
  transfer: { accent: '#B893E3', fill: '#2D2A37', text: '#B893E3' },
  period: { accent: '#F0728C', fill: '#34252B', text: '#F0728C' },
  medication: { accent: '#9BA0A7', fill: '#292B2F', text: '#A8ADB3' },
};
