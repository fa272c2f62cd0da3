export const SAMPLE_PIN = '1234';
