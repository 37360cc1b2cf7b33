export default function mapChoice(): 'google' | 'relief';
