import type { options as english } from '../en/options';

export const options: typeof english = {
  none: { bike: 'sin motos', car: 'sin autos' },
  bookFor: 'Pedir %{name} · %{amount}',
  fareTitle: 'Tu tarifa en %{name}',
  searching: 'Buscando tu viaje en %{name}',
  replaced: 'Las opciones cambiaron, así que ahora tienes %{name}.',
  taken: 'Solicitudes que aceptas',
  keepOne: 'Deja al menos una. Para no recibir solicitudes, desconéctate.',
  noneOffered:
    'Ahora no se ofrece ninguna opción de viaje para tu vehículo, así que no llegarán solicitudes.',
};
