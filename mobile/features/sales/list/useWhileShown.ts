export { useWhileShown } from '@/hooks/useWhileShown';
