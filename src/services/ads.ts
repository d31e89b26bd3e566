export interface AdSlotProps {
  placement: 'home' | 'settings';
}
