import FavouriteButton from './FavouriteButton';
import { useFavouriteLines } from '../../../state/favourites';

const FavouriteLineButton = ({ line: { id, name } }) => {
  const { has, toggle } = useFavouriteLines();

  return <FavouriteButton name={name} isFavourite={has(id)} onPress={() => toggle({ id })} />;
};

export default FavouriteLineButton;
