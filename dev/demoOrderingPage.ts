export const demoOrderingPath = '/dev/order';

/** The page on the dev server's default port. The preview loads it through its proxy, on any port. */
export const demoOrderingUrl = `http://localhost:3000${demoOrderingPath}`;

const pricesByDish = {
  'Cheese toastie': '3.00',
  'Chips with mayonnaise': '3.50',
  'Pea soup': '4.25',
  'Bitterballen (8)': '6.50',
};

const dishRows = Object.entries(pricesByDish).map(
  ([dish, price]) => `<label><input type="checkbox"><span>${dish}</span>€ ${price}</label>`,
);

/** Stands in for a caterer's site. It needs no script. */
export const demoOrderingHtml = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Duinrand clubhouse</title>
<style>
  body { margin: 16px; font: 16px system-ui, sans-serif; color: #14213d; background: #fffbeb }
  h1 { margin: 0 0 4px; font-size: 22px }
  label { display: flex; align-items: center; gap: 12px; min-height: 48px; border-bottom: 1px solid #f1e4bd }
  span { flex: 1 }
  input { width: 20px; height: 20px; margin: 0; accent-color: #14213d }
  button, [popover] { padding: 14px; border: 0; border-radius: 24px; font: inherit; color: white; background: #14213d }
  button { width: 100%; margin-top: 16px; font-weight: 600 }
</style>
<h1>Duinrand clubhouse</h1>
${dishRows.join('')}
<button popovertarget="result">Order</button>
<p id="result" popover>This is a demo: nothing was ordered.</p>
</html>`;
