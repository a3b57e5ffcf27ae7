"""A golfer's clubs and how far each one goes."""
