export const MOOD_DISPLAY = {
  1: { label: 'Very low', icon: 'emoticon-cry-outline' },
  2: { label: 'Low', icon: 'emoticon-sad-outline' },
  3: { label: 'Okay', icon: 'emoticon-neutral-outline' },
  4: { label: 'Good', icon: 'emoticon-happy-outline' },
  5: { label: 'Great', icon: 'emoticon-outline' },
} as const;
