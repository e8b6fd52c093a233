export default function NumericIndicator({ renderReadout }) {
  return renderReadout({ variant: 'poster' });
}
