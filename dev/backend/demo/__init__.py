"""Invented courses and guide content for development and end-to-end tests."""
