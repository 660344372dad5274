import { format } from 'date-fns';
import sharp from 'sharp';

const row = ([label, value], index) => `
  <text x="130" y="${330 + index * 56}">${label}</text>
  <text x="670" y="${330 + index * 56}" text-anchor="end">${value}</text>`;

/** A JPEG of a stamped bank slip lying on a desk. */
export const drawReceipt = ({ payee, payerPhone, amount, reference, paidAt }) => {
  const rows = [
    ['DATE', format(paidAt, 'dd/MM/yyyy')],
    ['REFERENCE', reference],
    ['PAID TO', payee],
    ['FOR', 'BUS SUBSCRIPTION'],
    ['PAYER', payerPhone],
  ];
  const tilt = (Number(reference) % 5) - 2.5;

  const picture = `<svg width="800" height="1100" font-family="monospace" font-size="26">
    <radialGradient id="desk"><stop stop-color="#9A7B5A"/><stop offset="1" stop-color="#5E4630"/></radialGradient>
    <linearGradient id="paper" y2="1"><stop stop-color="#FFFEFA"/><stop offset="1" stop-color="#E6E2D6"/></linearGradient>
    <rect width="800" height="1100" fill="url(#desk)"/>
    <g transform="rotate(${tilt} 400 550)" fill="#2B2B30">
      <rect x="94" y="77" width="620" height="950" opacity="0.35"/>
      <rect x="90" y="70" width="620" height="950" fill="url(#paper)"/>
      <path d="M130 265h540M130 605h540M130 725h540" stroke="#2B2B30" stroke-width="2" stroke-dasharray="9 6"/>
      ${rows.map(row).join('')}
      <g font-size="36" font-weight="bold">
        <text x="130" y="678">TOTAL</text>
        <text x="670" y="678" text-anchor="end">EGP ${amount.toFixed(2)}</text>
      </g>
      <g text-anchor="middle">
        <text x="400" y="170" font-size="46" font-weight="bold">AL WADI BANK</text>
        <text x="400" y="220">CASH DEPOSIT RECEIPT</text>
        <text x="400" y="965" font-size="22">CUSTOMER COPY - PLEASE KEEP</text>
        <g transform="rotate(-11 480 830)" opacity="0.7">
          <rect x="365" y="780" width="230" height="96" rx="10" fill="none" stroke="#28449C" stroke-width="6"/>
          <text x="480" y="850" font-size="62" font-weight="bold" fill="#28449C">PAID</text>
        </g>
      </g>
    </g>
  </svg>`;

  return sharp(Buffer.from(picture)).jpeg().toBuffer();
};
